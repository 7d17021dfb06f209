import { createNavigationContainerRef } from '@react-navigation/native';
import type { StackParams } from './screens';

/** For the few things that change the screen from outside any screen. */
export const navigationRef = createNavigationContainerRef<StackParams>();
