import failOnConsole from 'jest-fail-on-console';

/** FlashList sets its own state from an animation frame, which no test can wrap in act(). */
const FLASH_LIST_UPDATE = /An update to (ForwardRef\(FlashList\)|ViewHolderCollection) inside/;

// A test that expects a message replaces the method: jest.spyOn(console, 'error').mockImplementation().
failOnConsole({ silenceMessage: message => FLASH_LIST_UPDATE.test(message) });
