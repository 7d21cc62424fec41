/** Returns a parameter of the preview's current URL. docs/development.md lists the values. */
export function getPreviewOption(name: 'sample' | 'security' | 'fail'): string | null {
  return new URLSearchParams(window.location.search).get(name);
}
