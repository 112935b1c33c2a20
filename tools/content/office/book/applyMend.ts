import type { OfficeRecords } from '../records';
import type { Mend, Rows } from './mend';
import type { PsalmCatalog } from './psalmCatalog';
import { asStandIn, overlay, partsIn, type Texts } from './texts';

function textsOfRows(rows: Rows, base: Texts, { row }: OfficeRecords): Texts {
  const { invitatory, hymn, shortReading, responsory, collect } = rows;
  const [lead, ...petitions] = rows.intercessions ?? [];
  const texts: Texts = {
    antiphons: rows.antiphons?.map(id => row('salmos_antifonas', id)),
    gospelAntiphon: rows.gospelAntiphon
      ?.map(id => row('cantico_evangelico_antifonas', id))
      .join(''),
  };
  if (invitatory) texts.invitatory = row('invitatorios', invitatory);
  if (hymn) texts.hymn = row('himnos', hymn);
  if (collect) texts.collect = row('oraciones_finales', collect);
  if (shortReading) {
    texts.shortReading = {
      citation: row('lectura_breve_citas', shortReading),
      text: row('lectura_breve_textos', shortReading + 1),
      responsory: responsory
        ? Array.from({ length: responsory[1] }, (_, i) =>
            row('responsorios', responsory[0] + i),
          )
        : base.shortReading!.responsory,
    };
  }
  if (lead) {
    texts.intercessions = {
      lead: row('preces_intro', lead),
      response: row('preces_respuesta', lead),
      petitions: petitions.map(id => row('preces_contenido', id)),
      ourFather: base.intercessions!.ourFather,
    };
  }
  return texts;
}

export function applyMend(
  texts: Texts,
  donor: Texts,
  mend: Mend,
  records: OfficeRecords,
  catalog: PsalmCatalog,
): Texts {
  const parts = mend.parts ?? partsIn(donor).filter(part => part !== 'collect');
  const lent = mend.standIn ? asStandIn(donor, mend.standIn) : donor;
  const borrowed = overlay(texts, lent, parts);
  return overlay(borrowed, {
    ...textsOfRows(mend.rows ?? {}, borrowed, records),
    psalms: mend.psalms?.map(catalog.idOf),
  });
}
