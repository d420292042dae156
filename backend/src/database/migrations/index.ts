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
import runnerEmails from './011-runner-emails';
import photoBibs from './012-photo-bibs';
import buyers from './013-buyers';
import requestDeciders from './014-request-deciders';
import installation from './015-installation';
import imageKeys from './016-image-keys';
import constraints from './017-constraints';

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
  { name: '011-runner-emails', sql: runnerEmails },
  { name: '012-photo-bibs', sql: photoBibs },
  { name: '013-buyers', sql: buyers },
  { name: '014-request-deciders', sql: requestDeciders },
  { name: '015-installation', sql: installation },
  { name: '016-image-keys', sql: imageKeys },
  { name: '017-constraints', sql: constraints },
];
