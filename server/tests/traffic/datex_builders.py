"""DATEX II 2.3 documents with one measurement site."""

IDENTIFIER = "<country>fi</country><nationalIdentifier>test</nationalIdentifier>"
HEADER = """<headerInformation>
  <confidentiality>noRestriction</confidentiality><informationStatus>real</informationStatus>
</headerInformation>"""


def build_publication(publication_type, body):
    return f"""<d2LogicalModel xmlns="http://datex2.eu/schema/2/2_0" modelBaseVersion="2"
        xmlns:xsi="http://www.w3.org/2001/XMLSchema-instance">
      <exchange><supplierIdentification>{IDENTIFIER}</supplierIdentification></exchange>
      <payloadPublication xsi:type="{publication_type}" lang="en">
        <publicationTime>2027-01-08T10:00:00Z</publicationTime>
        <publicationCreator>{IDENTIFIER}</publicationCreator>
        {body}
      </payloadPublication>
    </d2LogicalModel>""".encode()


def build_coordinates(lat, lon, tag="pointCoordinates"):
    return f"<{tag}><latitude>{lat}</latitude><longitude>{lon}</longitude></{tag}>"


def build_point(lat=60, lon=25, bearing=None):
    bearing_element = "" if bearing is None else f"<bearing>{bearing}</bearing>"
    return (
        f"<pointByCoordinates>{bearing_element}{build_coordinates(lat, lon)}</pointByCoordinates>"
    )


def build_site_table(location, details=""):
    return build_publication(
        "MeasurementSiteTablePublication",
        f"""{HEADER}<measurementSiteTable id="table" version="1">
          <measurementSiteRecord id="site" version="1">
            {details}<measurementSiteLocation xsi:type="Point">{location}</measurementSiteLocation>
          </measurementSiteRecord>
        </measurementSiteTable>""",
    )


def build_measured_speed(speed=10, vehicle_count=5, has_error=False):
    count = "" if vehicle_count is None else f'numberOfInputValuesUsed="{vehicle_count}"'
    return f"""<measuredValue index="1"><measuredValue><basicData xsi:type="TrafficSpeed">
      <averageVehicleSpeed {count}>
        <dataError>{str(has_error).lower()}</dataError><speed>{speed}</speed>
      </averageVehicleSpeed>
    </basicData></measuredValue></measuredValue>"""


def build_measurements(*values):
    return build_publication(
        "MeasuredDataPublication",
        f"""
        <measurementSiteTableReference id="table" version="1" targetClass="MeasurementSiteTable"/>
        {HEADER}<siteMeasurements>
          <measurementSiteReference id="site" version="1" targetClass="MeasurementSiteRecord"/>
          <measurementTimeDefault>2027-01-08T09:59:00Z</measurementTimeDefault>
          {"".join(values)}
        </siteMeasurements>""",
    )
