import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow, Sheet } from '@/components';
import { capitalizeText } from '@/i18n';

import type { Term } from './filterTerms';

/** One filter at a time: no poisonous plant is offered for a complaint. */
export type GuideFilter =
  { kind: 'all' | 'identifiable' | 'poisonous' } | { kind: 'complaint'; complaintId: string };

const FLAG_FILTERS = [
  { kind: 'poisonous', icon: 'skull' },
  { kind: 'identifiable', icon: 'camera-outline' },
] as const;

interface GuideFiltersProps {
  complaints: readonly Term[];
  filter: GuideFilter;
  onChange: (filter: GuideFilter) => void;
}

export function GuideFilters({ complaints, filter, onChange }: GuideFiltersProps): ReactElement {
  const { t } = useTranslation('guide');
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const selectedComplaint = complaints.find(
    ({ id }) => filter.kind === 'complaint' && id === filter.complaintId,
  );

  return (
    <>
      <ChipRow isScrollable>
        <Chip
          role="radio"
          label={t('filters.all')}
          isSelected={filter.kind === 'all'}
          onPress={() => onChange({ kind: 'all' })}
        />
        <Chip
          icon="chevron-down"
          label={
            selectedComplaint ? capitalizeText(selectedComplaint.label) : t('filters.complaint')
          }
          isSelected={selectedComplaint !== undefined}
          onPress={() => setIsSheetVisible(true)}
        />
        {FLAG_FILTERS.map(({ kind, icon }) => (
          <Chip
            key={kind}
            role="radio"
            icon={icon}
            label={t(`filters.${kind}`)}
            isSelected={filter.kind === kind}
            onPress={() => onChange({ kind })}
          />
        ))}
      </ChipRow>
      <Sheet
        isVisible={isSheetVisible}
        title={t('filters.chooseComplaint')}
        onClose={() => setIsSheetVisible(false)}
      >
        <ChipRow>
          {complaints.map(({ id, label }) => (
            <Chip
              key={id}
              role="radio"
              label={capitalizeText(label)}
              isSelected={id === selectedComplaint?.id}
              onPress={() => {
                setIsSheetVisible(false);
                onChange({ kind: 'complaint', complaintId: id });
              }}
            />
          ))}
        </ChipRow>
      </Sheet>
    </>
  );
}
