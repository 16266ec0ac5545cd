import { CARD_TOURS } from './tours/card-tours';
import { CHILD_TOURS } from './tours/child-tours';
import { MENU_TOURS } from './tours/menu-tours';
import { SET_TOURS } from './tours/set-tours';
import { createTourContext } from './tours/tour-context';

// Each tour walks through related states and calls `capture(name)` in each one. The screenshot
// script and the accessibility and offline tests all use them.
const TOURS = { ...CHILD_TOURS, ...MENU_TOURS, ...CARD_TOURS, ...SET_TOURS };

export const TOUR_NAMES = Object.keys(TOURS);

export function runTour(name, page, language, capture) {
  return TOURS[name](createTourContext(page, language, capture));
}
