import type {EndpointBuilder} from '@reduxjs/toolkit/query';

import type {EndpointName, RoleOf} from '../../../contract/endpoints/endpoints';
import type {baseQuery} from '../cache/baseQuery';
import type {SaveOptions} from '../cache/createReplyStore';
import {type Changes, deviceList} from '../cache/deviceList';
import {readTags, type TagType} from '../cache/tags';
import {toRequest} from '../http/request';
import type {ApiRequest, DataOf, FlagsOf, InputOf, OptionalArgument} from '../http/request';
import type {Services} from '../redux/services';
import type {DeviceList, Row} from '../storage/savedList';
import type {AllowedFor} from './offlineRead';

type ReadOptions<Name extends EndpointName> = Omit<SaveOptions, 'tags'> &
  Pick<ApiRequest, 'isPublic' | 'wantsFile'> & {
    /** Replaces the subject's own tag. Files and public reads have none. */
    tags?: readonly TagType[];
    /** Sent with every request. */
    input?: Partial<InputOf<Name>>;
    keepUnusedDataFor?: number;
    transformResponse?: (data: DataOf<Name>) => DataOf<Name>;
    onReply?: (data: DataOf<Name>, services: Services) => void;
  };

type Paged = {nextCursor: string | null};
type PagedName = {[Name in EndpointName]: DataOf<Name> extends Paged ? Name : never}[EndpointName];
type Arguments<Name extends EndpointName> = OptionalArgument<ReadOptions<Name> & FlagsOf<Name>>;

/** A read whose input has a `patientId` is refetched only for that patient's changes. */
const tagsFor = (types: readonly TagType[], input?: unknown) =>
  types.flatMap(type => readTags(type, (input as {patientId?: string})?.patientId));

const withRoles = <Name extends EndpointName, Definition>(_name: Name, definition: Definition) =>
  definition as Definition & AllowedFor<RoleOf<Name>>;

/** Makes RTK Query endpoints whose input, reply and roles are typed by the endpoint table. */
export const createReadBuilder = (
  build: EndpointBuilder<typeof baseQuery, TagType, 'api'>,
  tag: TagType,
) => {
  const define = <Name extends EndpointName>(name: Name, options: ReadOptions<Name> = {}) => {
    const {tags = options.isPublic || options.wantsFile ? [] : [tag]} = options;
    return {
      // A file is fetched each time that it is opened, so that it is current and the view is audited.
      keepUnusedDataFor: options.wantsFile ? 0 : options.keepUnusedDataFor,
      query: (input: InputOf<Name>, cursor?: string | null) => ({
        ...options,
        ...toRequest(name, {...options.input, ...input, cursor}),
        tags: tagsFor(tags, input),
      }),
      providesTags: (_data: unknown, _error: unknown, input: InputOf<Name>) => tagsFor(tags, input),
    };
  };

  return {
    read: <Name extends EndpointName>(name: Name, ...[options]: Arguments<Name>) => {
      const read = build.query<DataOf<Name>, InputOf<Name>>({
        ...define(name, options),
        transformResponse: options?.transformResponse,
        onQueryStarted:
          options?.onReply &&
          ((_input, {queryFulfilled, extra}) =>
            queryFulfilled.then(
              ({data}) => options.onReply?.(data, extra as Services),
              () => {},
            )),
      });
      return withRoles(name, read);
    },

    /** For a list that takes a cursor. */
    pagedRead: <Name extends PagedName>(name: Name, ...[options]: Arguments<Name>) => {
      const definition = define(name, options);
      const read = build.infiniteQuery<DataOf<Name>, InputOf<Name>, string | null>({
        ...definition,
        query: ({queryArg, pageParam}) => definition.query(queryArg, pageParam),
        infiniteQueryOptions: {
          initialPageParam: null,
          getNextPageParam: page => (page as Paged).nextCursor,
        },
      });
      return withRoles(name, read);
    },

    /** For a long list that is saved on the device and updated by its changes. See `deviceList`. */
    syncedList: <Name extends EndpointName & `GET ${string}/changes`, Item extends Row>(
      name: Name,
      toChanges: (data: DataOf<Name>) => Changes<Item>,
      maxRows?: number,
    ) => {
      const read = build.query<DeviceList<Item>, void>({
        ...deviceList(
          name.slice('GET /'.length, -'/changes'.length),
          async (http, since, mayBeBatched) => {
            const request = toRequest(name, {since} as object as InputOf<Name>);
            return toChanges((await http({...request, isCopy: true, mayBeBatched})).data);
          },
          maxRows,
        ),
        providesTags: tagsFor([tag]),
      });
      return withRoles(name, read);
    },
  };
};
