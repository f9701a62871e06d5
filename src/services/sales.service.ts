import type {
  GeocodeResult,
  OwnSale,
  Place,
  Point,
  Sale,
  SaleSearch,
  SaleTap,
  SearchResult,
} from '@saturhaul/domain';
import { backend } from './backend.service';

export const salesService = backend.injectEndpoints({
  endpoints: build => ({
    search: build.query<SearchResult, SaleSearch>({
      query: params => ({ url: '/sales', params }),
      providesTags: ['Sales'],
    }),
    sale: build.query<Sale | OwnSale, string>({
      query: id => ({ url: `/sales/${id}` }),
      providesTags: ['Sales'],
    }),
    ownSales: build.query<OwnSale[], void>({
      query: () => ({ url: '/me/sales', quiet: true }),
      transformResponse: ({ sales }: { sales: OwnSale[] }) => sales,
      providesTags: ['Sales'],
    }),
    streetView: build.query<{ url: string }, string>({
      query: id => ({ url: `/sales/${id}/streetview` }),
      providesTags: ['Sales'],
    }),
    countTap: build.mutation<void, SaleTap & { saleId: string }>({
      query: ({ saleId, kind }) => ({
        method: 'post',
        url: `/sales/${saleId}/taps`,
        data: { kind },
        quiet: true,
      }),
    }),
    geocode: build.query<Place[], { q: string; near?: Point | null }>({
      query: ({ q, near }) => ({ url: '/geocode', params: { q, lat: near?.lat, lng: near?.lng } }),
      transformResponse: ({ places }: GeocodeResult) => places,
    }),
  }),
});

export const {
  useSearchQuery,
  useSaleQuery,
  useOwnSalesQuery,
  useStreetViewQuery,
  useCountTapMutation,
  useLazyGeocodeQuery,
} = salesService;
