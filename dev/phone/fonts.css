@font-face {
  font-family: Roboto-Regular;
  src: url('../../assets/fonts/Roboto-Regular.ttf');
  font-weight: 100 900;
}

@font-face {
  font-family: Roboto-Medium;
  src: url('../../assets/fonts/Roboto-Medium.ttf');
  font-weight: 100 900;
}

@font-face {
  font-family: Roboto-SemiBold;
  src: url('../../assets/fonts/Roboto-SemiBold.ttf');
  font-weight: 100 900;
}

@font-face {
  font-family: Roboto-Bold;
  src: url('../../assets/fonts/Roboto-Bold.ttf');
  font-weight: 100 900;
}

@font-face {
  font-family: MaterialDesignIcons;
  src: url('../../node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}
