import { Injectable } from '@nestjs/common';
import { Database } from '../database/database';
import { prepared } from '../database/prepared';
import type { BibMark } from './bib-mark.entity';

export interface TaggedPhoto {
  eventId: string;
  photoId: string;
  bibs: number[];
}

@Injectable()
export class BibRuleRepository {
  constructor(private readonly db: Database) {}

  async mark(marks: BibMark[]): Promise<void> {
    await this.db.run(prepared`
      insert into bib_marks (photo_id, bib, source, verdict, confidence)
      select * from json_to_recordset(${JSON.stringify(marks)})
        as ("photoId" text, bib integer, source text, verdict text, confidence real)
      on conflict (photo_id, bib, source) do update set verdict = excluded.verdict, confidence = excluded.confidence`);
  }

  /**
   * The only writer of `bibs` and `tag_source`. A photo's bibs are its reads that are on the start
   * list (its sure ones if there is none), plus those said present, less those said absent. It is
   * "by hand" once a person's word has changed them. Bibs that stay keep their order.
   *
   * Returns each photo that changed, and touches no other. The photos must
   * have been locked by an earlier statement, so that this one sees what the last holder wrote.
   */
  apply(photoIds: string[]): Promise<TaggedPhoto[]> {
    return this.db.rows(prepared`
      with derived as materialized (
        select p.id, outcome.* from photos p, lateral (
          select coalesce(array_agg(bib order by array_position(p.bibs, bib), seq) filter (where kept), '{}') as bibs,
            bool_or(by_hand and kept <> (bib = any(p.bibs))) as by_hand
          from (
            select bib, min(seq) as seq, bool_or(source = 'hand') as by_hand,
              case
                when bool_or(verdict = 'absent') then false
                when bool_or(verdict = 'present') then true
                when every(verdict = 'doubtful') then false
                when (select true from runners r where r.event_id = p.event_id and r.bib = m.bib) then true
                else bool_or(verdict = 'sure') and (select runner_count = 0 from events where id = p.event_id)
              end as kept
            from bib_marks m where photo_id = p.id group by bib
          ) each_bib
        ) outcome
        where p.id = any(${photoIds}) and p.status <> 'deleted' and p.bibs <> outcome.bibs
      )
      update photos p set bibs = derived.bibs,
        tag_source = case when p.tag_source = 'hand' or by_hand then 'hand' when derived.bibs <> '{}' then 'ai' end
      from derived where p.id = derived.id
      returning p.event_id as "eventId", p.id as "photoId", p.bibs`);
  }
}
