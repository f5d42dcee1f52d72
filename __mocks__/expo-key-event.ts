// The package throws at import without its native module.
export const useKeyEventListener = jest.fn(() => ({ startListening: jest.fn(), stopListening: jest.fn() }));
