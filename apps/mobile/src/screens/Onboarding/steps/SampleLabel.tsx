import { assessLabelText } from '@platesift/domain/gluten';
import type { DietSettings } from '@platesift/domain/records';
import { findExcludedLabelIngredients, getLabelFodmapNotes } from '@platesift/domain/sensitivities';
import { type ReactNode, useState } from 'react';
import { SegmentedControl } from '@/components/forms/SegmentedControl';
import { SectionHeading } from '@/components/text/SectionHeading';
import { SensitivityNotes } from '@/features/sensitivities/SensitivityNotes';
import { LabelTextCard } from '@/features/verdict/LabelTextCard';
import { VerdictCard } from '@/features/verdict/VerdictCard';

/** Fictional labels that show the oats rule, the advice on traces and a hidden gluten source. */
const LABEL_OPTIONS = [
  {
    label: 'Oat bar',
    value: 'Ingredients: gluten-free oats, honey, almonds, milk powder, inulin, salt. Gluten-free.',
  },
  {
    label: 'Crisps',
    value: 'Ingredients: potatoes, sunflower oil, onion powder, garlic, salt. May contain wheat.',
  },
  {
    label: 'Cereal',
    value: 'Ingredients: maize, sugar, peanuts, barley malt extract, honey, salt.',
  },
] as const;

export function SampleLabel({ settings }: { settings: DietSettings }): ReactNode {
  const [text, setText] = useState<string>(LABEL_OPTIONS[0].value);
  const assessment = assessLabelText(text, { settings });

  return (
    <>
      <SectionHeading title="A sample label, with your settings" />
      <SegmentedControl
        accessibilityLabel="Sample label"
        options={LABEL_OPTIONS}
        value={text}
        onChange={setText}
      />
      <VerdictCard assessment={assessment} settings={settings} isCompact />
      <LabelTextCard text={text} assessment={assessment} settings={settings} />
      <SensitivityNotes
        fodmapNotes={getLabelFodmapNotes(text, settings)}
        excludedIngredients={findExcludedLabelIngredients(text, settings)}
      />
    </>
  );
}
