import EggOff from 'lucide-react-native/icons/egg-off';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Bird } from '@/domain/schemas/bird';
import type { EggDay } from '@/domain/schemas/egg-day';
import { clearDay, setDayTotal } from '@/store/commands/eggs';
import { useDay, useRecords } from '@/store/hooks';
import type { DayKey } from '@/store/transaction';
import { Button } from '@/ui/button';
import { EggShape } from '@/ui/egg-shape';
import { formatNumber } from '@/ui/format';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { SPACING, TOUCH_TARGET_SIZE, useColors } from '@/ui/theme';
import { useToday } from '@/ui/use-today';

import { getBirdColor } from '../birds/bird-avatar';
import { useRunCommand } from '../common/use-run-command';

const MAX_DRAWN_EGGS = 7;

/** Lists the color of each drawn egg: credited eggs first, then undefined for uncredited ones. */
function listEggColors(day: EggDay, birds: readonly Bird[]): (string | undefined)[] {
  const creditedColors = birds.flatMap((bird) =>
    Array<string>(Math.min(day.credits[bird.id] ?? 0, MAX_DRAWN_EGGS)).fill(getBirdColor(bird)),
  );
  return Array.from(
    { length: Math.min(day.total, MAX_DRAWN_EGGS) },
    (_, index) => creditedColors[index],
  );
}

function EggShapes({ day }: { day: EggDay }): ReactNode {
  const colors = useColors();
  const birds = useRecords('birds');
  return (
    <>
      {listEggColors(day, birds).map((color, index) => (
        <EggShape key={index} height={34} fill={color} stroke={color ?? colors.uncredited} />
      ))}
      {day.total > MAX_DRAWN_EGGS && (
        <Text variant="caption">+{formatNumber(day.total - MAX_DRAWN_EGGS)}</Text>
      )}
    </>
  );
}

/** Draws the day's eggs. For a day without eggs, switches between no entry and a logged 0. */
export function EggRow(dayKey: DayKey): ReactNode {
  const today = useToday();
  const runCommand = useRunCommand();
  const day = useDay('eggDays', dayKey.flockId, dayKey.date);
  return (
    <Row gap="xs" justify="center" wrap style={styles.row}>
      {!day && (
        <Button
          label={dayKey.date === today ? 'No eggs today' : 'No eggs that day'}
          variant="secondary"
          icon={EggOff}
          onPress={() => runCommand(setDayTotal, { ...dayKey, total: 0 }, 'Logged: no eggs')}
        />
      )}
      {day?.total === 0 && (
        <>
          <Text variant="caption">No eggs laid.</Text>
          <Button
            label="Clear entry"
            variant="text"
            onPress={() => runCommand(clearDay, dayKey, 'Entry cleared')}
          />
        </>
      )}
      {day && <EggShapes day={day} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH_TARGET_SIZE, alignContent: 'center', marginTop: -SPACING.sm },
});
