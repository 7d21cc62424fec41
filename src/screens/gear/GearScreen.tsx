import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { layout } from '../../components/layoutStyles';
import { ListScreen } from '../../components/ListScreen';
import { SectionHeader } from '../../components/SectionHeader';
import { StackHeader } from '../../components/StackHeader';
import { TextButton } from '../../components/TextButton';
import { isActiveShoe } from '../../domain/gear';
import type { ScreenProps } from '../../navigation/routes';
import { useListGearQuery } from '../../store/gearApi';
import { GearCard } from './GearCard';

export function GearScreen({ navigation }: ScreenProps<'Gear'>): ReactNode {
  const { t } = useTranslation();
  const query = useListGearQuery();
  const gear = query.data ?? [];
  const gearInUse = gear.filter((item) => !item.retired);
  const retiredGear = gear.filter((item) => item.retired);

  function openNewGearForm(): void {
    navigation.navigate('GearForm', { isFirstShoe: query.isSuccess && !gear.some(isActiveShoe) });
  }

  return (
    <ListScreen
      header={
        <StackHeader title={t('gear.title')}>
          <TextButton label={t('common.add')} onPress={openNewGearForm} />
        </StackHeader>
      }
      query={query}
      errorTitle={t('gear.loadFailed')}
      emptyState={
        <EmptyState icon="footsteps" title={t('gear.emptyTitle')} message={t('gear.emptyMessage')}>
          <Button variant="soft" label={t('gear.add')} onPress={openNewGearForm} />
        </EmptyState>
      }
      data={[...gearInUse, ...retiredGear]}
      renderItem={({ item }) => (
        <View style={layout.stack}>
          {item === retiredGear[0] && <SectionHeader title={t('gear.retired')} />}
          <GearCard gear={item} onPress={() => navigation.navigate('GearForm', { gear: item })} />
        </View>
      )}
    />
  );
}
