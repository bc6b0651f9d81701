export { DayRangeEditorScreen as default } from '@/features/calendar/day-range-editor-screen';
