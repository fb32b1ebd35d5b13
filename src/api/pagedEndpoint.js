import omit from "lodash/omit";

const PATH_PARAMETER_PATTERN = /\{(\w+)\}/g;

/** Defines the infinite query for a list that returns `{ items, nextCursor }`. `path` is an OpenAPI path template. */
export function definePagedEndpoint(build, { path, tags }) {
  const pathParameterNames = Array.from(
    path.matchAll(PATH_PARAMETER_PATTERN),
    (match) => match[1],
  );

  return build.infiniteQuery({
    infiniteQueryOptions: {
      initialPageParam: null,
      getNextPageParam: (lastPage) => lastPage.nextCursor,
    },
    query: ({ queryArg, pageParam }) => ({
      url: path.replace(PATH_PARAMETER_PATTERN, (match, name) =>
        encodeURIComponent(queryArg[name]),
      ),
      params: { ...omit(queryArg, pathParameterNames), cursor: pageParam },
    }),
    providesTags: tags,
  });
}
