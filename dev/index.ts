import './browser/phone.css';

import { startPreview } from './startPreview';

if (window.parent === window) {
  window.location.replace('/preview.html');
} else {
  void startPreview(process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:8000');
}
