import Choice from './Choice';

const PLACES = {
  Milano: { lat: 45.477, lng: 9.2085 },
  Duomo: { lat: 45.4642, lng: 9.19 },
  Roma: { lat: 41.8967, lng: 12.4822 },
  'No signal': null,
};
const STEP_METERS = 50;
const METERS_PER_DEGREE = 111_195;

function walkFrom({ lat, lng }, headingDegrees) {
  const heading = (headingDegrees * Math.PI) / 180;
  const stepDegrees = STEP_METERS / METERS_PER_DEGREE;
  return {
    lat: lat + stepDegrees * Math.cos(heading),
    lng: lng + (stepDegrees * Math.sin(heading)) / Math.cos((lat * Math.PI) / 180),
  };
}

export default function LocationControls({ state, setState }) {
  const { position, accuracyMeters } = state;

  return (
    <section>
      <h2>Position {position && `· ${position.lat.toFixed(4)}, ${position.lng.toFixed(4)}`}</h2>
      <Choice label="Go to" options={PLACES} onChange={(place) => setState({ position: place })} />
      {position && (
        <Choice
          label={`Walk ${STEP_METERS} m`}
          options={{ North: 0, East: 90, South: 180, West: 270 }}
          onChange={(headingDegrees) =>
            setState({ headingDegrees, position: walkFrom(position, headingDegrees) })
          }
        />
      )}
      <Choice
        label="Accuracy"
        options={{ '8 m': 8, '120 m': 120 }}
        value={accuracyMeters}
        onChange={(meters) =>
          setState({ accuracyMeters: meters, position: position && { ...position } })
        }
      />
    </section>
  );
}
