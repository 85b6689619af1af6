import { useIsFocused } from "@react-navigation/native";
import { useMutation, type UseMutationResult, useQuery } from "@tanstack/react-query";

import type { User } from "@/shared/api/types";
import { useRuntime } from "@/shared/RuntimeContext";

import { fetchCurrentUser, type ProfileFields, updateProfile } from "./api";

const PROFILE_QUERY_KEY = ["profile"];

/** Stores profile changes from other devices, each time the screen gains focus. */
export function useProfileRefresh(): void {
  const { api, session } = useRuntime();
  useQuery({
    queryKey: PROFILE_QUERY_KEY,
    enabled: useIsFocused(),
    async queryFn({ signal }) {
      const user = await fetchCurrentUser(api, signal);
      await session.updateUser(user);
      return user;
    },
  });
}

export function useUpdateProfile(): UseMutationResult<User, Error, ProfileFields> {
  const { api, queryClient, session } = useRuntime();
  return useMutation({
    onMutate: () => queryClient.cancelQueries({ queryKey: PROFILE_QUERY_KEY }),
    mutationFn: (fields: ProfileFields) => updateProfile(api, fields),
    onSuccess: session.updateUser,
  });
}
