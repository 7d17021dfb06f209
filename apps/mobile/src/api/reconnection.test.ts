import { onlineManager } from '@tanstack/react-query';
import { expect, test, vi } from 'vitest';
import { untilLoaded } from './reconnection';

test('code that failed to load is asked for again when the connection is back, and not before', async () => {
  const load = vi.fn().mockRejectedValueOnce(new Error('offline')).mockResolvedValue('code');
  onlineManager.setOnline(false);
  const loading = untilLoaded(load);
  await new Promise((resolve) => setTimeout(resolve));
  expect(load).toHaveBeenCalledTimes(1);

  onlineManager.setOnline(true);
  expect(await loading).toBe('code');
});
