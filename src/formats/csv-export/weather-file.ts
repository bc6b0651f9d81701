import { toTemperatureCell } from './cells';
import { createCsvFile, type CsvFile } from './csv-file';
import type { ExportContext } from './export-context';

export function createWeatherFile({ weatherDays, flockNames, settings }: ExportContext): CsvFile {
  const { tempUnit } = settings;
  return createCsvFile('weather.csv', weatherDays, {
    Date: (day) => day.date,
    Flock: (day) => flockNames.get(day.flockId),
    [`High (°${tempUnit})`]: (day) => toTemperatureCell(day.highC, tempUnit),
    [`Low (°${tempUnit})`]: (day) => toTemperatureCell(day.lowC, tempUnit),
    Conditions: (day) => day.conditions,
    Source: (day) => (day.source === 'manual' ? 'By hand' : 'Automatic'),
  });
}
