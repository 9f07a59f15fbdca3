import { useIonRouter } from '@ionic/vue'

/** Ends a flow on a screen: back to it if the user came from there, or else in this one's place. */
export function useReturnTo() {
  const router = useIonRouter()
  /** @param {string} path */
  return (path) =>
    history.state.back === path && router.canGoBack() ? router.back() : router.replace(path)
}
