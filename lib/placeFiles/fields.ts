/** Column, property and element names, in lower case and without separators. */
const FIELD_ALIASES = {
  name: 'name title placename businessname locationname titel titre título titolo nom nombre nome naam nimi namn',
  label: 'label place',
  note: 'note notes description desc comment comments cmt notiz beschreibung kommentar nota commentaire descripción',
  address:
    'address fulladdress streetaddress formattedaddress adresse dirección indirizzo adres osoite',
  category: 'type category sym icon amenity tourism amenitysubtype featuretypes',
  lat: 'lat latitude y breite breitengrad latitud latitudine',
  lon: 'lon lng long longitude x länge längengrad longitud longitudine',
  position:
    'coordinates coords latlon latlng latlong position location gps wkt geometry url link googlemapsurl',
  date: 'time when date published createdat',
};

export type FieldName = keyof typeof FIELD_ALIASES;

/** The non-blank values of each field, in file order. */
export type Fields = Partial<Record<FieldName, string[]>>;

const FIELD_NAMES_BY_ALIAS = new Map(
  Object.entries(FIELD_ALIASES).flatMap(([fieldName, aliases]) =>
    aliases.split(' ').map((alias) => [alias, fieldName as FieldName]),
  ),
);

/** Ignores case, separators and a unit, as in "LATITUDE (deg)". */
export function findFieldName(key: string): FieldName | undefined {
  return (
    FIELD_NAMES_BY_ALIAS.get(key) ??
    FIELD_NAMES_BY_ALIAS.get(key.toLowerCase().replace(/[([][^()[\]]*[)\]]|[\s_.,:/"'*#-]/g, ''))
  );
}

/** Has no effect for an unknown field or a blank value. */
export function addFieldValue(
  fields: Fields,
  fieldName: FieldName | undefined,
  value: string,
): void {
  if (!fieldName) return;
  const trimmedValue = value.trim();
  if (trimmedValue !== '') (fields[fieldName] ??= []).push(trimmedValue);
}
