import { useKeyboardState } from 'react-native-keyboard-controller'

/** How much of the screen the keyboard covers. The app is drawn edge to edge, so Android does not shrink it either. */
export const useKeyboardHeight = (): number => useKeyboardState((state) => (state.isVisible ? state.height : 0))
