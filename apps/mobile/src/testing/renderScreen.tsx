import { NavigationContainer } from '@react-navigation/native';
import { render } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { Providers } from '../shell/Providers';

export const renderScreen = (screen: ReactNode) =>
  render(
    <Providers>
      <NavigationContainer>{screen}</NavigationContainer>
    </Providers>,
  );
