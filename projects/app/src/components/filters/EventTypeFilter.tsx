import { FAMILIES, type Family } from '@oddtrack/shared';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useWording } from '../../hooks/useWording';
import { includesAll, rulesOf, toggled } from '../../lib/filterPrefs';
import { FAMILY_ICONS } from '../../theme/familyIcons';
import { useColors } from '../../theme/useTheme';
import { RowGroup } from '../ui/Row';
import { Section } from '../ui/Section';
import { Tappable } from '../ui/Tappable';
import { Text } from '../ui/Text';
import { ChipChoices } from './ChipChoices';
import type { DraftProps } from './draft';

export function EventTypeFilter(props: DraftProps) {
  const { t } = useTranslation('filters');
  return (
    <Section title={t('eventTypes')} note={t('selected', { count: props.draft.ruleIds.length })}>
      <RowGroup>
        {FAMILIES.map((family) => (
          <FamilyChoice key={family} family={family} {...props} />
        ))}
      </RowGroup>
    </Section>
  );
}

function FamilyChoice({ family, draft: { ruleIds }, onChange }: DraftProps & { family: Family }) {
  const colors = useColors();
  const wording = useWording();
  const rules = rulesOf(family);
  const all = includesAll(ruleIds, rules);
  const some = rules.some((rule) => ruleIds.includes(rule));
  const Icon = FAMILY_ICONS[family];
  const Tick = all ? CircleCheck : some ? CircleMinus : Circle;
  return (
    <View style={styles.family}>
      <Tappable
        haptic
        role="checkbox"
        testID={`family-${family}`}
        aria-checked={all || (some && 'mixed')}
        onPress={() => onChange({ ruleIds: toggled(ruleIds, ...rules) })}
        style={styles.header}
      >
        <Icon size={20} color={colors.family[family]} />
        <Text variant="item" style={styles.name}>
          {wording.familyName(family)}
        </Text>
        <Tick size={22} color={some ? colors.accent : colors.muted} strokeWidth={some ? 2.2 : 1.4} />
      </Tappable>
      <ChipChoices
        options={rules}
        chosen={ruleIds}
        nameOf={wording.ruleName}
        onChange={(chosen) => onChange({ ruleIds: chosen })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  family: { paddingTop: 2, paddingBottom: 10 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  name: { flex: 1 },
});
