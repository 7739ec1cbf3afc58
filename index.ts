import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/app/App';
import { createNativeServices } from '@/services/createNativeServices';
import { createTripStore } from '@/stores/trip/createTripStore';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set at build time; see .env.example');

const services = createNativeServices({
  apiUrl,
  storeUrl: process.env.EXPO_PUBLIC_STORE_URL || null,
});

// The system can deliver a background fix without mounting the app.
createTripStore(services).watchBackgroundFixes();

registerRootComponent(() => createElement(App, { services }));
