import { type RouteProp, useNavigation, useRoute } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { Routes } from '@/types/navigation';

/** React Navigation wants a closed type, and `Routes` is an open interface. */
export type StackParams = { [Name in keyof Routes]: Routes[Name] };

export const useAppNavigation = () => useNavigation<NativeStackNavigationProp<StackParams>>();

export const useParams = <Name extends keyof Routes>() =>
  useRoute<RouteProp<StackParams, Name>>().params as Routes[Name];
