import './brightness';
import './keychain';
import './location';
import './notifications';
import './tasks';

// Jest's phone has no development server to load a DOM component from.
jest.mock('expo/src/dom/base', () => ({ getBaseURL: () => 'www.bundle' }));
