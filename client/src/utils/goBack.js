/** Goes back, or to the tabs where a link opened this screen first. */
export function goBack(navigation) {
  if (navigation.canGoBack()) navigation.goBack();
  else navigation.reset({ routes: [{ name: navigation.getState().routeNames[0] }] });
}
