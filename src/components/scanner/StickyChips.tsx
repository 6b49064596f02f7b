import { CONDITION_NAMES } from '../../domain/itemValues';
import { useDefaults } from '../../hooks/useCatalog';
import { usePreference } from '../../hooks/useSession';
import { t } from '../../i18n';
import { showConditions } from '../item/showConditions';
import { Chip, showTextPrompt } from '../kit';

interface Props {
  batchId: string;
}

/** The condition and location that the next scans into this batch get. */
export function StickyChips({ batchId }: Props) {
  const defaults = useDefaults();
  const [stored, setSticky] = usePreference('sticky');
  const sticky = stored?.batchId === batchId ? stored : { batchId, condition: null, location: '' };
  const condition = sticky.condition ?? defaults.condition;
  const label = t('item.fields.location');
  return (
    <>
      <Chip
        tone="success"
        label={CONDITION_NAMES[condition]}
        name={`${t('item.fields.condition')}: ${CONDITION_NAMES[condition]}`}
        onPress={() => showConditions(condition, (chosen) => setSticky({ ...sticky, condition: chosen }))}
      />
      <Chip
        label={sticky.location || label}
        name={sticky.location ? `${label}: ${sticky.location}` : label}
        onPress={() =>
          showTextPrompt(t('scanner.locationTitle'), {
            label,
            initial: sticky.location,
            mayBeEmpty: true,
            onSubmit: (location) => setSticky({ ...sticky, location }),
          })
        }
      />
    </>
  );
}
