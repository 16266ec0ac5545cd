import { advanceTime } from './app';
import { pressControl } from './input';
import { renderRoute } from './navigation';

export function renderWaterEditor(records = []) {
  return renderRoute('/adult/cards/want-water', records);
}

/** Two taps: Record or Re-record, then Stop. */
export async function recordAudio(durationMs) {
  await pressControl(/^(Record|Re-record)$/);
  await advanceTime(durationMs);
  await pressControl('Stop');
}
