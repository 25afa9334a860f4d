/** The response of `POST /dev/group-rides`. */
export interface SimulatedRide {
  eventId: string;
  riders: { username: string; token: string }[];
}
