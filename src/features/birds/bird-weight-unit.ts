import type { Species } from '@/domain/schemas/fields';
import type { WeightUnit } from '@/domain/schemas/settings';
import { convertFromKilograms } from '@/domain/units';
import { createWeightCodec, type NumberCodec } from '@/ui/form/number-codecs';

interface BirdWeightUnit {
  label: string;
  unitsPerKg: number;
  codec: NumberCodec;
}

const SUBUNITS: Record<WeightUnit, { label: string; countPerUnit: number }> = {
  kg: { label: 'g', countPerUnit: 1_000 },
  lb: { label: 'oz', countPerUnit: 16 },
};

/** Returns `weightUnit`, or for quail, which weigh about 200 g, its subunit: grams or ounces. */
export function getBirdWeightUnit(species: Species, weightUnit: WeightUnit): BirdWeightUnit {
  const codec = createWeightCodec(weightUnit);
  const unitsPerKg = convertFromKilograms(1, weightUnit);
  if (species !== 'quail') return { label: weightUnit, unitsPerKg, codec };
  const { label, countPerUnit } = SUBUNITS[weightUnit];
  return {
    label,
    unitsPerKg: unitsPerKg * countPerUnit,
    codec: {
      ...codec,
      formatValue: (weightKg) => codec.formatValue(weightKg * countPerUnit),
      parseText: (text) => codec.parseText(text) / countPerUnit,
    },
  };
}

/** Formats "2.45 kg" or "5.4 lb", and for quail "245 g" or "8.64 oz". */
export function formatBirdWeight(
  weightKg: number,
  species: Species,
  weightUnit: WeightUnit,
): string {
  const { label, codec } = getBirdWeightUnit(species, weightUnit);
  return `${codec.formatValue(weightKg)} ${label}`;
}
