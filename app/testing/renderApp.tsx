import {render} from '@testing-library/react-native';

import {App} from '../src/App';
import type {Phone} from './phone';

export function renderApp(phone: Phone): ReturnType<typeof render> {
  return render(<App runtime={phone.runtime} />);
}
