import { sortNewestFirst } from '@/domain/care-history';
import type { Bird } from '@/domain/schemas/bird';
import type { Species } from '@/domain/schemas/fields';
import type { WeightUnit } from '@/domain/schemas/settings';
import type { ReportCell, ReportTable } from '@/formats/report/report';

import { formatBirdWeight } from '../birds/bird-weight-unit';
import { formatReportDate } from './report-tables';

function formatWeightChange(changeKg: number, species: Species, unit: WeightUnit): string {
  if (changeKg === 0) return 'No change';
  return `${changeKg > 0 ? '+' : '−'}${formatBirdWeight(Math.abs(changeKg), species, unit)}`;
}

export function createBirdWeightTable(bird: Bird, unit: WeightUnit): ReportTable {
  const weights = sortNewestFirst(bird.weights);
  return {
    title: 'Weights',
    columnWidths: { Date: 17, Weight: 28, Change: 55 },
    rows: weights.map(({ date, weightKg }, index) => {
      const previous = weights[index + 1];
      return [
        [formatReportDate(date)],
        [formatBirdWeight(weightKg, bird.species, unit)],
        [previous && formatWeightChange(weightKg - previous.weightKg, bird.species, unit)],
      ];
    }),
  };
}

export function createFlockWeightTable(birds: readonly Bird[], unit: WeightUnit): ReportTable {
  const weighedBirds = birds.filter((bird) => bird.weights.length > 0);
  return {
    title: 'Weights',
    columnWidths: { Name: 17, Latest: 20, Previous: 20, Heaviest: 20, Lightest: 23 },
    rows: weighedBirds.map(({ name, species, weights }) => {
      const [latest, previous] = sortNewestFirst(weights);
      const ascendingWeights = [...weights].sort(
        (first, second) => first.weightKg - second.weightKg,
      );
      const cells = [latest, previous, ascendingWeights.at(-1), ascendingWeights[0]].map(
        (weight): ReportCell =>
          weight
            ? [formatBirdWeight(weight.weightKg, species, unit), formatReportDate(weight.date)]
            : [null],
      );
      return [[name], ...cells];
    }),
  };
}
