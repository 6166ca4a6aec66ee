import { router } from 'expo-router';

import { Chip } from '@/components/buttons/chips';
import { Column, Row } from '@/components/layout/stacks';
import { Caption } from '@/components/text';
import type { Entry, EquipmentProfile } from '@/domain/workout/model';
import { usesImplements, withEquipment } from '@/domain/workout/sets';
import { useRead } from '@/hooks/use-diary';
import { t } from '@/locale';
import { listProfiles } from '@/records/equipment';
import { closeSheet } from '@/stores/overlays';

import { useLogger } from '../state/context';
import { saveRows } from '../state/rows';

export function EquipmentChoice({ entry }: { entry: Entry }) {
    const logger = useLogger();
    const { data: profiles = [] } = useRead(listProfiles);
    const { sets } = entry;
    const choose = (profile: EquipmentProfile | null) =>
        saveRows(
            logger,
            sets.map((set) => withEquipment(set, profile)),
            t('logger:equipment.changed'),
        );

    function addProfile() {
        closeSheet();
        router.navigate('/equipment');
    }

    return (
        <Column role="group" aria-label={t('logger:equipment.title')}>
            <Caption>{t('logger:equipment.title')}</Caption>
            <Row wraps>
                <Chip
                    label={t('logger:equipment.none')}
                    isOn={!sets.some(usesImplements)}
                    onPress={() => choose(null)}
                />
                {profiles.map((profile) => (
                    <Chip
                        key={profile.id}
                        label={profile.name}
                        isOn={sets.some((set) => set.equipmentProfileId === profile.id)}
                        onPress={() => choose(profile)}
                    />
                ))}
                <Chip label={t('logger:equipment.add')} onPress={addProfile} />
            </Row>
        </Column>
    );
}
