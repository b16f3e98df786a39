import type {LocationMessage, Pin} from '../../../location/pins';

/** What the Map tab was opened to show. */
export type MapFocus = {employeeId: string} | {message: LocationMessage};

/** A person's live position comes first among the pins, and then their latest message. */
export function pinInFocus(pins: Pin[], focus?: MapFocus): Pin | undefined {
  return (
    focus &&
    pins.find(pin =>
      'message' in focus ? pin.id === focus.message.id : pin.employeeId === focus.employeeId,
    )
  );
}
