import { useRequiredContext } from './use-required-context'
import { type ShowSnackbar, SnackbarContext } from '../context/snackbar-context'

export function useSnackbar(): ShowSnackbar {
    return useRequiredContext(SnackbarContext)
}
