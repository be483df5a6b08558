require('@shopify/flash-list/jestSetup');
require('react-native-gesture-handler/jestSetup');
require('react-native-reanimated').setUpTests();

// The library's own cleanup yields to pending timers first, whose updates are then outside act().
// This hook precedes it, because it is registered before the library's main entry is loaded.
afterEach(require('@testing-library/react-native/pure').cleanup);
// The first render of a screen loads its modules, which exceeds the default on a busy machine.
require('@testing-library/react-native').configure({asyncUtilTimeout: 15_000});

// echarts reads `self`, which React Native defines and Jest does not.
globalThis.self ??= globalThis;

jest.mock('./global.css', () => ({}));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('@gorhom/bottom-sheet', () => {
  const libraryMock = require('@gorhom/bottom-sheet/mock');

  /** Renders its content only while presented. The library's mock always renders it. */
  class BottomSheetModal extends libraryMock.BottomSheetModal {
    state = {isPresented: false};

    componentDidUpdate(_previousProps, previousState) {
      if (previousState.isPresented && !this.state.isPresented) {
        this.props.onDismiss?.();
      } else if (!previousState.isPresented && this.state.isPresented) {
        this.props.onChange?.(0);
      }
    }

    present(data) {
      super.present(data);
      this.setState({isPresented: true});
    }

    dismiss() {
      this.setState({isPresented: false});
    }

    close() {
      this.dismiss();
    }

    render() {
      return this.state.isPresented ? super.render() : null;
    }
  }

  return {...libraryMock, __esModule: true, BottomSheetModal};
});
