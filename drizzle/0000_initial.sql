CREATE TABLE `AppMeta` (
	`id` integer PRIMARY KEY DEFAULT 1 NOT NULL,
	`schemaVersion` integer NOT NULL,
	`guideRevision` text,
	`lastZipPath` text,
	`lastZipAt` text,
	`pendingSettings` text,
	CONSTRAINT "AppMeta_single_row" CHECK("id" = 1)
);
--> statement-breakpoint
CREATE TABLE `ImportSnapshot` (
	`id` text PRIMARY KEY NOT NULL,
	`createdAt` text NOT NULL,
	`filePath` text NOT NULL,
	`reason` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `EquipmentProfile` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`implements` integer NOT NULL,
	`implementKg` real,
	`barKg` real
);
--> statement-breakpoint
CREATE TABLE `Exercise` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`muscleGroups` text DEFAULT '[]' NOT NULL,
	`type` text NOT NULL,
	`technique` text DEFAULT '' NOT NULL,
	`mistakes` text DEFAULT '' NOT NULL,
	`isCustom` integer NOT NULL,
	`isArchived` integer DEFAULT false NOT NULL,
	`isRun` integer DEFAULT false NOT NULL,
	`isTimed` integer DEFAULT false NOT NULL,
	`defaultKind` text DEFAULT 'work' NOT NULL,
	`defaultStroke` text,
	`videoUrl` text,
	`videoFile` text,
	`notes` text DEFAULT '' NOT NULL
);
--> statement-breakpoint
CREATE TABLE `FoodEntry` (
	`id` text PRIMARY KEY NOT NULL,
	`date` text NOT NULL,
	`name` text NOT NULL,
	`kcal` integer,
	`proteinG` real,
	`fatG` real,
	`carbsG` real
);
--> statement-breakpoint
CREATE INDEX `FoodEntry_by_date` ON `FoodEntry` (`date`);--> statement-breakpoint
CREATE TABLE `Goals` (
	`id` integer PRIMARY KEY DEFAULT 1 NOT NULL,
	`kcal` integer,
	`proteinG` integer,
	`sleepMin` integer,
	CONSTRAINT "Goals_single_row" CHECK("id" = 1)
);
--> statement-breakpoint
CREATE TABLE `SleepEntry` (
	`id` text PRIMARY KEY NOT NULL,
	`start` text NOT NULL,
	`end` text NOT NULL,
	`date` text NOT NULL,
	`kind` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `SleepEntry_by_date` ON `SleepEntry` (`date`);--> statement-breakpoint
CREATE INDEX `SleepEntry_by_end` ON `SleepEntry` (`end`);--> statement-breakpoint
CREATE TABLE `WeightEntry` (
	`id` text PRIMARY KEY NOT NULL,
	`date` text NOT NULL,
	`kg` real NOT NULL
);
--> statement-breakpoint
CREATE INDEX `WeightEntry_by_date` ON `WeightEntry` (`date`);--> statement-breakpoint
CREATE TABLE `PlannedExercise` (
	`id` text PRIMARY KEY NOT NULL,
	`dayId` text NOT NULL,
	`exerciseId` text NOT NULL,
	`order` integer NOT NULL,
	`sets` integer NOT NULL,
	`repsMin` integer,
	`repsMax` integer,
	`restSetSec` integer NOT NULL,
	`restAfterSec` integer NOT NULL,
	`distance` real,
	`distanceUnit` text,
	`durationSec` real,
	`targetPaceSec` real,
	FOREIGN KEY (`dayId`) REFERENCES `ProgramDay`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`exerciseId`) REFERENCES `Exercise`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `PlannedExercise_by_day` ON `PlannedExercise` (`dayId`,`order`);--> statement-breakpoint
CREATE INDEX `PlannedExercise_by_exercise` ON `PlannedExercise` (`exerciseId`);--> statement-breakpoint
CREATE TABLE `ProgramDay` (
	`id` text PRIMARY KEY NOT NULL,
	`programId` text NOT NULL,
	`order` integer NOT NULL,
	`title` text NOT NULL,
	`location` text NOT NULL,
	FOREIGN KEY (`programId`) REFERENCES `Program`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `ProgramDay_by_program` ON `ProgramDay` (`programId`,`order`);--> statement-breakpoint
CREATE TABLE `Program` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`kind` text NOT NULL,
	`isActive` integer DEFAULT false NOT NULL,
	`nextDayIndex` integer DEFAULT 0 NOT NULL,
	`source` text NOT NULL,
	`createdAt` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `Program_one_active` ON `Program` (`isActive`) WHERE "isActive" = 1;--> statement-breakpoint
CREATE TABLE `Segment` (
	`id` text PRIMARY KEY NOT NULL,
	`sessionId` text NOT NULL,
	`exerciseId` text NOT NULL,
	`order` integer NOT NULL,
	`sessionExerciseId` text NOT NULL,
	`completedAt` text,
	`blockId` text,
	`kind` text DEFAULT 'work' NOT NULL,
	`stroke` text,
	`distanceM` real,
	`distanceUnit` text NOT NULL,
	`timeSec` real,
	`typedPaceSecPerKm` real,
	`derived` text,
	`targetPaceSecPerKm` real,
	`rpe` integer,
	`restSec` integer,
	`sendOffSec` integer,
	FOREIGN KEY (`sessionId`) REFERENCES `Session`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`exerciseId`) REFERENCES `Exercise`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`sessionExerciseId`) REFERENCES `SessionExercise`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `Segment_by_session` ON `Segment` (`sessionId`);--> statement-breakpoint
CREATE INDEX `Segment_by_entry` ON `Segment` (`sessionExerciseId`,`completedAt`,`distanceM`,`timeSec`);--> statement-breakpoint
CREATE INDEX `Segment_fastest` ON `Segment` (`distanceM`,`stroke`,`timeSec`);--> statement-breakpoint
CREATE TABLE `SessionExercise` (
	`id` text PRIMARY KEY NOT NULL,
	`sessionId` text NOT NULL,
	`exerciseId` text NOT NULL,
	`order` integer NOT NULL,
	`sessionDate` text NOT NULL,
	`repsMin` integer,
	`repsMax` integer,
	`targetTimeSec` real,
	`restSetSec` integer NOT NULL,
	`restAfterSec` integer NOT NULL,
	`poolLength` real,
	`poolUnit` text DEFAULT 'm' NOT NULL,
	FOREIGN KEY (`sessionId`) REFERENCES `Session`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`exerciseId`) REFERENCES `Exercise`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `SessionExercise_by_session` ON `SessionExercise` (`sessionId`);--> statement-breakpoint
CREATE INDEX `SessionExercise_by_exercise` ON `SessionExercise` (`exerciseId`,`sessionDate`,`sessionId`,`id`);--> statement-breakpoint
CREATE TABLE `Session` (
	`id` text PRIMARY KEY NOT NULL,
	`date` text NOT NULL,
	`startedAt` text NOT NULL,
	`finishedAt` text,
	`programDayId` text,
	`title` text,
	`type` text NOT NULL,
	`state` text NOT NULL,
	`restStartedAt` text,
	`restEndsAt` text,
	`stopwatchSegmentId` text,
	`stopwatchStartedAt` text,
	FOREIGN KEY (`programDayId`) REFERENCES `ProgramDay`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `Session_by_date` ON `Session` (`date`,`startedAt`);--> statement-breakpoint
CREATE INDEX `Session_by_program_day` ON `Session` (`programDayId`);--> statement-breakpoint
CREATE UNIQUE INDEX `Session_one_in_progress` ON `Session` (`state`) WHERE "state" = 'in_progress';--> statement-breakpoint
CREATE TABLE `SetEntry` (
	`id` text PRIMARY KEY NOT NULL,
	`sessionId` text NOT NULL,
	`exerciseId` text NOT NULL,
	`order` integer NOT NULL,
	`sessionExerciseId` text NOT NULL,
	`completedAt` text,
	`equipmentProfileId` text,
	`weightKg` real,
	`implements` integer DEFAULT 1 NOT NULL,
	`implementKg` real,
	`reps` integer,
	`timeSec` real,
	`rir` integer,
	`isWarmUp` integer DEFAULT false NOT NULL,
	`isTimed` integer DEFAULT false NOT NULL,
	FOREIGN KEY (`sessionId`) REFERENCES `Session`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`exerciseId`) REFERENCES `Exercise`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`sessionExerciseId`) REFERENCES `SessionExercise`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`equipmentProfileId`) REFERENCES `EquipmentProfile`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `SetEntry_by_session` ON `SetEntry` (`sessionId`);--> statement-breakpoint
CREATE INDEX `SetEntry_by_entry` ON `SetEntry` (`sessionExerciseId`,`completedAt`,`isWarmUp`,`weightKg`,`implements`,`implementKg`,`reps`,`timeSec`);--> statement-breakpoint
CREATE INDEX `SetEntry_by_profile` ON `SetEntry` (`equipmentProfileId`) WHERE "equipmentProfileId" is not null;