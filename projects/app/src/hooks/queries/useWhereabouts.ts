import { useIsFocused } from '@react-navigation/native';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { locateUser, type Whereabouts } from '../../services/location';

const QUERY_KEY = ['whereabouts'];
const REFRESH_MS = 60_000;

/** The user's exact position, while `wanted`. It never prompts: `ask` does. */
export function useWhereabouts(wanted: boolean) {
  const queryClient = useQueryClient();
  const { data: whereabouts } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => locateUser({ mayAsk: false }),
    enabled: wanted,
    subscribed: useIsFocused(),
    networkMode: 'always',
    refetchInterval: REFRESH_MS,
  });

  async function ask(): Promise<Whereabouts> {
    const answer = await locateUser({ mayAsk: true });
    queryClient.setQueryData(QUERY_KEY, answer);
    return answer;
  }

  return { whereabouts, ask };
}
