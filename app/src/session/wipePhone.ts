import {clearAlerts} from '../alerts/clearAlerts';
import type {Services} from '../device/services';
import {phoneWiped} from '../redux/accountSlice';
import type {AppStore} from '../redux/store';

/** Removes the data that an employee left on the phone. A step that fails does not stop the others. */
export async function wipePhone(services: Services, store: AppStore): Promise<void> {
  store.dispatch(phoneWiped());
  const steps = [
    services.sqlite.erase(),
    services.media.eraseAll(),
    clearAlerts(services.alerts),
    services.places.stopTracking(),
  ];
  await Promise.all(steps.map(step => step.catch(services.crashReports.report)));
}
