import type { LucideIcon } from 'lucide-react-native';
import CloudDrizzle from 'lucide-react-native/icons/cloud-drizzle';
import CloudFog from 'lucide-react-native/icons/cloud-fog';
import CloudLightning from 'lucide-react-native/icons/cloud-lightning';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import Snowflake from 'lucide-react-native/icons/snowflake';
import Sun from 'lucide-react-native/icons/sun';
import Thermometer from 'lucide-react-native/icons/thermometer';
import Wind from 'lucide-react-native/icons/wind';

export const CONDITION_ICONS = new Map<string, LucideIcon>([
  ['Clear', Sun],
  ['Clouds', CloudSun],
  ['Rain', CloudRain],
  ['Drizzle', CloudDrizzle],
  ['Snow', Snowflake],
  ['Fog', CloudFog],
  ['Wind', Wind],
  ['Thunderstorm', CloudLightning],
]);

export function getConditionIcon(conditions: string): LucideIcon {
  return CONDITION_ICONS.get(conditions) ?? Thermometer;
}
