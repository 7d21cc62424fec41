import type { ConfigContext } from 'expo/config';

const STORAGE_PERMISSIONS = [
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
  'READ_MEDIA_IMAGES',
];

/** A development build needs these to reach Metro and to show its overlays. */
const DEVELOPMENT_PERMISSIONS = ['INTERNET', 'SYSTEM_ALERT_WINDOW'];

/** Extends app.json with the settings that depend on the build profile. */
export default function createConfig({ config }: ConfigContext): ConfigContext['config'] {
  const isDevelopmentBuild = process.env.APP_VARIANT === 'development';
  const permissions = isDevelopmentBuild
    ? STORAGE_PERMISSIONS
    : [...STORAGE_PERMISSIONS, ...DEVELOPMENT_PERMISSIONS];
  const blockedPermissions = permissions.map((name) => `android.permission.${name}`);
  return { ...config, android: { ...config.android, blockedPermissions } };
}
