import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';

import {color} from '@/constants/color';
import {AboutScreen} from '@/screens/AboutScreen/AboutScreen';
import {CoordinatesScreen} from '@/screens/CoordinatesScreen/CoordinatesScreen';
import {MapScreen} from '@/screens/MapScreen/MapScreen';
import {MyItemsScreen} from '@/screens/MyItemsScreen/MyItemsScreen';
import {PlaceFormScreen} from '@/screens/PlaceFormScreen/PlaceFormScreen';
import {ReportDetailScreen} from '@/screens/ReportDetailScreen/ReportDetailScreen';
import {ReportFormScreen} from '@/screens/ReportFormScreen/ReportFormScreen';
import {RouteDetailScreen} from '@/screens/RouteDetailScreen/RouteDetailScreen';
import {SearchScreen} from '@/screens/SearchScreen/SearchScreen';
import {SettingsScreen} from '@/screens/SettingsScreen/SettingsScreen';

import type {StackParamList} from './routeParams';

const Stack = createNativeStackNavigator<StackParamList>();

const theme = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    primary: color.brand,
    background: color.surface,
  },
};

export function RootNavigator() {
  return (
    <NavigationContainer theme={theme}>
      <Stack.Navigator
        initialRouteName="Map"
        screenOptions={{headerShown: false}}>
        <Stack.Screen name="About" component={AboutScreen} />
        <Stack.Screen name="Coordinates" component={CoordinatesScreen} />
        <Stack.Screen name="Map" component={MapScreen} />
        <Stack.Screen name="MyItems" component={MyItemsScreen} />
        <Stack.Screen name="PlaceForm" component={PlaceFormScreen} />
        <Stack.Screen name="ReportDetail" component={ReportDetailScreen} />
        <Stack.Screen name="ReportForm" component={ReportFormScreen} />
        <Stack.Screen name="RouteDetail" component={RouteDetailScreen} />
        <Stack.Screen name="Search" component={SearchScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
