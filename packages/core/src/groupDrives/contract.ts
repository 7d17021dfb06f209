import * as v from 'valibot';
import { DoneSchema } from '../api/done';
import { withSession } from '../api/session';
import { InstantSchema, typedLine, typedText, UuidSchema } from '../api/text';
import { InClubSchema } from '../clubs/contract';
import { LatLngSchema } from '../geo/latLng';
import { AuthorSchema } from '../profile/profile';
import { RouteIdSchema, SeasonSchema } from '../routes/route';
import { DirectionsSchema, NoticeSchema } from '../routing/directions';
import { DepartAtSchema } from '../routing/options';

export const DRIVE_TITLE_LENGTH = { min: 3, max: 80 } as const;
export const DRIVE_NOTE_LENGTH = { min: 0, max: 1000 } as const;
export const REMINDER_BEFORE_MS = 3_600_000;
export const RSVP_ANSWERS = ['yes', 'maybe', 'no'] as const;
export const CONVOY_ROLES = ['lead', 'tail'] as const;

export type RsvpAnswer = (typeof RSVP_ANSWERS)[number];
export type ConvoyRole = (typeof CONVOY_ROLES)[number];

const MeetingPlaceSchema = v.object({ ...LatLngSchema.entries, name: typedLine({ min: 0, max: 300 }) });
export type MeetingPlace = v.InferOutput<typeof MeetingPlaceSchema>;

export const DriveWordsSchema = v.object({
  title: typedLine(DRIVE_TITLE_LENGTH),
  note: v.optional(typedText(DRIVE_NOTE_LENGTH), ''),
});

const MeetingSchema = v.object({
  /** Without an offset, it is the local time at the meeting place. */
  meetAt: DepartAtSchema,
  /** By default, where the route starts. */
  meetingPlace: v.optional(MeetingPlaceSchema),
  routeId: v.optional(RouteIdSchema),
  /** False hides the end of a private route, as its start is hidden unless the club meets there. */
  keepEnd: v.optional(v.boolean(), true),
});
export type Meeting = v.InferOutput<typeof MeetingSchema>;

const NewMeetingSchema = v.object({ ...InClubSchema.entries, ...MeetingSchema.entries, routeId: RouteIdSchema });
const NewDriveSchema = v.object({ ...NewMeetingSchema.entries, ...DriveWordsSchema.entries, id: UuidSchema });
export type NewDrive = v.InferOutput<typeof NewDriveSchema>;

export const OfDriveSchema = v.object({ id: UuidSchema });

const DriveChangeSchema = v.object({ ...OfDriveSchema.entries, ...MeetingSchema.entries, ...DriveWordsSchema.entries });
export type DriveChange = v.InferOutput<typeof DriveChangeSchema>;

/** What closes the line at the meeting time. Null if it could not be checked. */
const ClosuresSchema = v.nullable(
  v.object({
    car: v.array(NoticeSchema),
    motorcycle: v.array(NoticeSchema),
    /** When a curated road is usually open, if the drive falls outside that. The map often lacks it. */
    usualSeason: v.optional(SeasonSchema),
  }),
);
export type Closures = v.InferOutput<typeof ClosuresSchema>;

const AnswerSchema = v.picklist(RSVP_ANSWERS);
export const ConvoyRoleSchema = v.nullable(v.picklist(CONVOY_ROLES));

const GroupDriveSummarySchema = v.object({
  id: UuidSchema,
  clubId: UuidSchema,
  title: v.string(),
  status: v.picklist(['planned', 'live', 'finished', 'cancelled']),
  meetAt: InstantSchema,
  /** `meetAt` on the clocks of `timeZone`: `2027-07-14T10:00`. */
  meetAtLocal: v.string(),
  timeZone: v.string(),
  meetingPlace: MeetingPlaceSchema,
  goingCount: v.number(),
  myAnswer: v.nullable(AnswerSchema),
});
export type GroupDriveSummary = v.InferOutput<typeof GroupDriveSummarySchema>;

const AttendeeSchema = v.object({ ...AuthorSchema.entries, answer: AnswerSchema, role: ConvoyRoleSchema });
export type Attendee = v.InferOutput<typeof AttendeeSchema>;

const GroupDriveSchema = v.object({
  ...GroupDriveSummarySchema.entries,
  note: v.string(),
  /** Null once their account is deleted. */
  organiser: v.nullable(AuthorSchema),
  /** Only of a route that everyone can open. */
  routeId: v.nullable(RouteIdSchema),
  /** Counts the changes, for calendars and caches. */
  revision: v.number(),
  closures: ClosuresSchema,
  attendees: v.array(AttendeeSchema),
  canManage: v.boolean(),
  /** The caller's consent for this drive. */
  sharesLocation: v.boolean(),
});
export type GroupDrive = v.InferOutput<typeof GroupDriveSchema>;

const DrivePreviewSchema = v.object({
  directions: DirectionsSchema,
  meetingPlace: MeetingPlaceSchema,
  timeZone: v.string(),
  closures: ClosuresSchema,
  isPrivateRoute: v.boolean(),
});
export type DrivePreview = v.InferOutput<typeof DrivePreviewSchema>;

const RsvpSchema = v.object({
  ...OfDriveSchema.entries,
  answer: AnswerSchema,
  /** Consent to show one's position during this drive. It ends with any answer but yes. */
  sharesLocation: v.optional(v.boolean()),
});
export type Rsvp = v.InferOutput<typeof RsvpSchema>;

const SummariesSchema = v.object({ items: v.array(GroupDriveSummarySchema) });

const step = (name: string, summary: string) =>
  withSession
    .route({ method: 'POST', path: `/group-drives/{id}/${name}`, summary })
    .input(OfDriveSchema)
    .output(DoneSchema);

export const groupDrivesContract = {
  upcoming: withSession
    .route({ method: 'GET', path: '/group-drives', summary: 'The planned and live drives of all the caller’s clubs' })
    .output(SummariesSchema),
  list: withSession
    .route({ method: 'GET', path: '/clubs/{clubId}/drives', summary: 'A club’s coming drives, then its latest' })
    .input(InClubSchema)
    .output(SummariesSchema),
  preview: withSession
    .route({ method: 'POST', path: '/clubs/{clubId}/drives/preview', summary: 'What the club would get of a route' })
    .input(NewMeetingSchema)
    .output(DrivePreviewSchema),
  schedule: withSession
    .route({ method: 'POST', path: '/clubs/{clubId}/drives', summary: 'Schedules a drive. The client picks the id.' })
    .input(NewDriveSchema)
    .output(DoneSchema),
  get: withSession
    .route({ method: 'GET', path: '/group-drives/{id}', summary: 'A group drive and who comes' })
    .input(OfDriveSchema)
    .output(GroupDriveSchema),
  line: withSession
    .route({ method: 'GET', path: '/group-drives/{id}/line', summary: 'The frozen route, the same for everyone' })
    .input(OfDriveSchema)
    .output(DirectionsSchema),
  calendar: withSession
    .route({ method: 'GET', path: '/group-drives/{id}/calendar', summary: 'The text of an iCalendar file' })
    .input(OfDriveSchema)
    .output(v.object({ ics: v.string() })),
  change: withSession
    .route({ method: 'PUT', path: '/group-drives/{id}', summary: 'Changes a drive. Without routeId, its line stays.' })
    .input(DriveChangeSchema)
    .output(DoneSchema),
  cancel: step('cancel', 'Cancels a drive, and tells the club'),
  start: step('start', 'Makes a drive live before its meeting time'),
  finish: step('finish', 'Ends a live drive'),
  rsvp: withSession
    .route({ method: 'PUT', path: '/group-drives/{id}/rsvp', summary: 'The caller’s answer' })
    .input(RsvpSchema)
    .output(DoneSchema),
  setRole: withSession
    .route({ method: 'PUT', path: '/group-drives/{id}/role', summary: 'Names the lead or the tail' })
    .input(v.object({ ...OfDriveSchema.entries, userId: UuidSchema, role: ConvoyRoleSchema }))
    .output(DoneSchema),
};
