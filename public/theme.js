// Runs before the first paint, so that the page never flashes the other theme while the app loads.
{
  const theme = JSON.parse(localStorage.getItem('stemlark.preferences'))?.state.theme;
  if (theme === 'light' || theme === 'dark') document.documentElement.style.colorScheme = theme;
}
