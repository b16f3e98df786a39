import {useState} from 'react';

const PAGE_ROWS = 50;

export interface Pages<Row> {
  rows: Row[];
  page: number;
  pageCount: number;
  /** How many rows come before this page. */
  offset: number;
  total: number;
  turnTo: (page: number) => void;
}

/** One page of a long list. It starts again at the first when `filterKey` changes. */
export function usePages<Row>(all: Row[], filterKey: string): Pages<Row> {
  const [chosen, setChosen] = useState({filterKey, page: 1});
  const pageCount = Math.max(1, Math.ceil(all.length / PAGE_ROWS));
  const page = chosen.filterKey === filterKey ? Math.min(chosen.page, pageCount) : 1;
  const offset = (page - 1) * PAGE_ROWS;
  return {
    rows: all.slice(offset, offset + PAGE_ROWS),
    page,
    pageCount,
    offset,
    total: all.length,
    turnTo: next => setChosen({filterKey, page: next}),
  };
}
