import { useRouter } from 'vue-router'

/** Ends a flow on a screen: back to it if the user came from there, or else in this one's place. */
export function useReturnTo() {
  const router = useRouter()
  /** @param {string} path */
  return (path) => (history.state.back === path ? router.back() : router.replace(path))
}
