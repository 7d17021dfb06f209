import { afterEach } from '@jest/globals';
import { NavigationContainer } from '@react-navigation/native';
import { act, render, screen } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { queryClient } from '../api/connection';
import { Providers } from '../shell/Providers';

// The cache's timers would keep Jest running.
afterEach(() => queryClient.clear());

export const renderScreen = (content: ReactNode) =>
  render(
    <Providers>
      <NavigationContainer>{content}</NavigationContainer>
    </Providers>,
  );

/** Nothing measures views under Jest, so screens with a map must be told their size: first the sheet, then the map. */
export async function layOut(): Promise<void> {
  const event = { nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 800 } }, persist() {} };
  for (let depth = 0; depth < 2; depth++) {
    const views = screen.root.findAll(({ type, props }) => String(type) === 'View' && props.onLayout !== undefined);
    await act(async () => views.forEach(({ props }) => props.onLayout(event)));
  }
}
