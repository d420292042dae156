import accountsAndEvents from './001-accounts-and-events';
import photos from './002-photos';
import money from './003-money';
import live from './004-live';
import signIn from './005-sign-in';
import gallery from './006-gallery';
import vision from './007-vision';
import requests from './008-requests';
import scouting from './009-scouting';
import demo from './010-demo';

/** Run in order, once each. A released one is never edited: add another. */
export const migrations = [
  { name: '001-accounts-and-events', sql: accountsAndEvents },
  { name: '002-photos', sql: photos },
  { name: '003-money', sql: money },
  { name: '004-live', sql: live },
  { name: '005-sign-in', sql: signIn },
  { name: '006-gallery', sql: gallery },
  { name: '007-vision', sql: vision },
  { name: '008-requests', sql: requests },
  { name: '009-scouting', sql: scouting },
  { name: '010-demo', sql: demo },
];
