import en from './en.json';
import fil from './fil.json';
import id from './id.json';
import ms from './ms.json';
import th from './th.json';
import vi from './vi.json';

export const checkIn = { en, id, th, vi, fil, ms };
