export interface HapticsService {
  playTap(): void;
}
