CREATE TABLE `revision_ranges` (
	`userId` varchar(36) character set ascii collate ascii_bin NOT NULL,
	`firstRevision` bigint NOT NULL,
	`lastRevision` bigint NOT NULL,
	CONSTRAINT `revision_ranges_userId_lastRevision_pk` PRIMARY KEY(`userId`,`lastRevision`)
);
--> statement-breakpoint
CREATE TABLE `sessions` (
	`tokenHash` varchar(64) character set ascii collate ascii_bin NOT NULL,
	`userId` varchar(36) character set ascii collate ascii_bin,
	`expiresAt` bigint NOT NULL,
	CONSTRAINT `sessions_tokenHash` PRIMARY KEY(`tokenHash`)
);
--> statement-breakpoint
CREATE TABLE `sign_in_codes` (
	`emailHash` varchar(64) character set ascii collate ascii_bin NOT NULL,
	`codeHash` varchar(64) character set ascii collate ascii_bin NOT NULL,
	`attemptCount` int NOT NULL,
	`expiresAt` bigint NOT NULL,
	CONSTRAINT `sign_in_codes_emailHash` PRIMARY KEY(`emailHash`)
);
--> statement-breakpoint
CREATE TABLE `sign_in_counters` (
	`keyHash` varchar(64) character set ascii collate ascii_bin NOT NULL,
	`count` int NOT NULL,
	`expiresAt` bigint NOT NULL,
	CONSTRAINT `sign_in_counters_keyHash` PRIMARY KEY(`keyHash`)
);
--> statement-breakpoint
CREATE TABLE `users` (
	`id` varchar(36) character set ascii collate ascii_bin NOT NULL,
	`authSubject` varchar(254) NOT NULL,
	`createdAt` bigint NOT NULL,
	`revision` bigint NOT NULL DEFAULT 0,
	`storedByteCount` bigint NOT NULL DEFAULT 0,
	CONSTRAINT `users_id` PRIMARY KEY(`id`),
	CONSTRAINT `users_authSubject_unique` UNIQUE(`authSubject`)
);
--> statement-breakpoint
CREATE TABLE `ai_operations` (
	`userId` varchar(36) character set ascii collate ascii_bin NOT NULL,
	`idempotencyKey` varchar(36) character set ascii collate ascii_bin NOT NULL,
	`inputHash` varchar(64) character set ascii collate ascii_bin NOT NULL,
	`reservationId` varchar(36) character set ascii collate ascii_bin NOT NULL,
	`status` enum('reserved','completed') NOT NULL,
	`chargedMonth` varchar(7) character set ascii collate ascii_bin,
	`result` json,
	`expiresAt` bigint NOT NULL,
	CONSTRAINT `ai_operations_userId_idempotencyKey_pk` PRIMARY KEY(`userId`,`idempotencyKey`),
	CONSTRAINT `ai_operations_reservationId_unique` UNIQUE(`reservationId`)
);
--> statement-breakpoint
CREATE TABLE `usage_counters` (
	`userId` varchar(36) character set ascii collate ascii_bin NOT NULL,
	`month` varchar(7) character set ascii collate ascii_bin NOT NULL,
	`aiCalls` int NOT NULL,
	CONSTRAINT `usage_counters_userId_month_pk` PRIMARY KEY(`userId`,`month`)
);
--> statement-breakpoint
CREATE TABLE `media_purges` (
	`userId` varchar(36) character set ascii collate ascii_bin NOT NULL,
	CONSTRAINT `media_purges_userId` PRIMARY KEY(`userId`)
);
--> statement-breakpoint
CREATE TABLE `photos` (
	`userId` varchar(36) character set ascii collate ascii_bin NOT NULL,
	`photoKey` varchar(36) character set ascii collate ascii_bin NOT NULL,
	`byteCount` int NOT NULL,
	`referencedAt` bigint NOT NULL,
	`checkedAt` bigint NOT NULL,
	CONSTRAINT `photos_userId_photoKey_pk` PRIMARY KEY(`userId`,`photoKey`)
);
--> statement-breakpoint
CREATE TABLE `product_submissions` (
	`id` varchar(36) character set ascii collate ascii_bin NOT NULL,
	`barcode` varchar(13) character set ascii collate ascii_bin NOT NULL,
	`submitterId` varchar(36) character set ascii collate ascii_bin,
	`name` varchar(120) NOT NULL,
	`ingredientsText` text NOT NULL,
	`source` varchar(8) character set ascii collate ascii_bin NOT NULL,
	`incompleteCause` varchar(32) character set ascii collate ascii_bin,
	`hasConfirmedClaim` boolean NOT NULL,
	`findingsKey` varchar(255) character set ascii collate ascii_bin NOT NULL,
	`submittedAt` bigint NOT NULL,
	CONSTRAINT `product_submissions_id` PRIMARY KEY(`id`),
	CONSTRAINT `barcodeSubmitter` UNIQUE(`barcode`,`submitterId`)
);
--> statement-breakpoint
CREATE TABLE `analyses` (
	`userId` varchar(36) character set ascii collate ascii_bin NOT NULL,
	`id` varchar(36) character set ascii collate ascii_bin NOT NULL,
	`updatedAt` bigint NOT NULL,
	`mutationId` varchar(36) character set ascii collate ascii_bin NOT NULL,
	`revision` bigint NOT NULL,
	`byteCount` int NOT NULL,
	`analysisRequestId` varchar(36) character set ascii collate ascii_bin NOT NULL,
	`ingredients` json NOT NULL,
	`suggestedIngredients` json NOT NULL,
	`glutenRisk` enum('low','possible','high','unknown') NOT NULL,
	`riskReasons` json NOT NULL,
	`kcal` int,
	`proteinG` double,
	`carbsG` double,
	`fatG` double,
	`model` text NOT NULL,
	`createdAt` bigint NOT NULL,
	CONSTRAINT `analyses_userId_id_pk` PRIMARY KEY(`userId`,`id`)
);
--> statement-breakpoint
CREATE TABLE `entries` (
	`userId` varchar(36) character set ascii collate ascii_bin NOT NULL,
	`id` varchar(36) character set ascii collate ascii_bin NOT NULL,
	`updatedAt` bigint NOT NULL,
	`mutationId` varchar(36) character set ascii collate ascii_bin NOT NULL,
	`revision` bigint NOT NULL,
	`byteCount` int NOT NULL,
	`type` enum('meal','drink','reaction','note') NOT NULL,
	`occurredAt` bigint NOT NULL,
	`utcOffsetMinutes` int NOT NULL,
	`text` text NOT NULL,
	`photoKey` varchar(36) character set ascii collate ascii_bin,
	`voiceTranscript` text,
	`reactions` json NOT NULL,
	`stoolType` int,
	`confirmedIngredients` json,
	`copiedMacros` json,
	`copiedRisk` json,
	`recipeId` varchar(36) character set ascii collate ascii_bin,
	`analysisRequestId` varchar(36) character set ascii collate ascii_bin,
	CONSTRAINT `entries_userId_id_pk` PRIMARY KEY(`userId`,`id`)
);
--> statement-breakpoint
CREATE TABLE `profiles` (
	`userId` varchar(36) character set ascii collate ascii_bin NOT NULL,
	`id` varchar(36) character set ascii collate ascii_bin NOT NULL,
	`updatedAt` bigint NOT NULL,
	`mutationId` varchar(36) character set ascii collate ascii_bin NOT NULL,
	`revision` bigint NOT NULL,
	`byteCount` int NOT NULL,
	`dietType` enum('strict','reducing','none') NOT NULL,
	`celiacStatus` enum('diagnosed','tested_negative','not_tested'),
	`eatsGlutenFreeOats` boolean NOT NULL,
	`hasIbs` boolean NOT NULL,
	`ibsPattern` enum('constipation','diarrhea','mixed','unknown'),
	`fodmapGroups` json NOT NULL,
	`excludedIngredients` json NOT NULL,
	`trackedSymptoms` json NOT NULL,
	`hideCalories` boolean NOT NULL,
	`autoAnalyzeMeals` boolean NOT NULL,
	`disclaimerAcceptedAt` bigint NOT NULL,
	`healthDataConsentAt` bigint NOT NULL,
	CONSTRAINT `profiles_userId_id_pk` PRIMARY KEY(`userId`,`id`)
);
--> statement-breakpoint
CREATE TABLE `recipes` (
	`userId` varchar(36) character set ascii collate ascii_bin NOT NULL,
	`id` varchar(36) character set ascii collate ascii_bin NOT NULL,
	`updatedAt` bigint NOT NULL,
	`mutationId` varchar(36) character set ascii collate ascii_bin NOT NULL,
	`revision` bigint NOT NULL,
	`byteCount` int NOT NULL,
	`title` text NOT NULL,
	`servings` int NOT NULL,
	`minutes` int,
	`ingredients` json NOT NULL,
	`steps` json NOT NULL,
	`glutenNote` text NOT NULL,
	`notes` text NOT NULL,
	`templateId` text,
	`sourcePhotoKey` varchar(36) character set ascii collate ascii_bin,
	`photoKey` varchar(36) character set ascii collate ascii_bin,
	`saved` boolean NOT NULL,
	`createdAt` bigint NOT NULL,
	CONSTRAINT `recipes_userId_id_pk` PRIMARY KEY(`userId`,`id`)
);
--> statement-breakpoint
CREATE TABLE `saved_venues` (
	`userId` varchar(36) character set ascii collate ascii_bin NOT NULL,
	`id` varchar(36) character set ascii collate ascii_bin NOT NULL,
	`updatedAt` bigint NOT NULL,
	`mutationId` varchar(36) character set ascii collate ascii_bin NOT NULL,
	`revision` bigint NOT NULL,
	`byteCount` int NOT NULL,
	`providerId` text NOT NULL,
	`name` text NOT NULL,
	`category` enum('restaurant','cafe','bakery','other') NOT NULL,
	`lat` double NOT NULL,
	`lon` double NOT NULL,
	`address` text,
	`phone` text,
	`website` text,
	`openingHours` text,
	`weeklyHours` json,
	`utcOffsets` json NOT NULL,
	`glutenFreeStatus` enum('only','yes','limited','no','unknown') NOT NULL,
	`glutenFreeCheckedAt` bigint,
	`importedAt` bigint NOT NULL,
	`savedAt` bigint NOT NULL,
	CONSTRAINT `saved_venues_userId_id_pk` PRIMARY KEY(`userId`,`id`)
);
--> statement-breakpoint
CREATE TABLE `scans` (
	`userId` varchar(36) character set ascii collate ascii_bin NOT NULL,
	`id` varchar(36) character set ascii collate ascii_bin NOT NULL,
	`updatedAt` bigint NOT NULL,
	`mutationId` varchar(36) character set ascii collate ascii_bin NOT NULL,
	`revision` bigint NOT NULL,
	`byteCount` int NOT NULL,
	`barcode` text,
	`labelPhotoKeys` json NOT NULL,
	`productName` text,
	`ingredientsText` text NOT NULL,
	`source` enum('ocr','typed','product_record') NOT NULL,
	`incompleteCause` enum('no_ingredient_list','unsupported_language','misspelled_term','no_text','illegible','start_missing','end_missing','cropped','low_confidence','gap','device_ocr','not_read','warning_missing','unknown_product','unconfirmed_record','outdated_record'),
	`uncertainRanges` json NOT NULL,
	`hasConfirmedClaim` boolean NOT NULL,
	`productRecord` json,
	`ingredients` json NOT NULL,
	`flagged` json NOT NULL,
	`verdict` enum('likely_free','may_contain','contains','unknown') NOT NULL,
	`scannedAt` bigint NOT NULL,
	CONSTRAINT `scans_userId_id_pk` PRIMARY KEY(`userId`,`id`)
);
--> statement-breakpoint
CREATE TABLE `shopping_items` (
	`userId` varchar(36) character set ascii collate ascii_bin NOT NULL,
	`id` varchar(36) character set ascii collate ascii_bin NOT NULL,
	`updatedAt` bigint NOT NULL,
	`mutationId` varchar(36) character set ascii collate ascii_bin NOT NULL,
	`revision` bigint NOT NULL,
	`byteCount` int NOT NULL,
	`foodId` text,
	`name` text NOT NULL,
	`qty` text NOT NULL,
	`recipeTitle` text,
	`isChecked` boolean NOT NULL,
	`createdAt` bigint NOT NULL,
	CONSTRAINT `shopping_items_userId_id_pk` PRIMARY KEY(`userId`,`id`)
);
--> statement-breakpoint
CREATE TABLE `tombstones` (
	`userId` varchar(36) character set ascii collate ascii_bin NOT NULL,
	`id` varchar(36) character set ascii collate ascii_bin NOT NULL,
	`updatedAt` bigint NOT NULL,
	`mutationId` varchar(36) character set ascii collate ascii_bin NOT NULL,
	`revision` bigint NOT NULL,
	`byteCount` int NOT NULL,
	`collection` enum('entries','analyses','profiles','scans','recipes','shoppingItems','savedVenues') NOT NULL,
	CONSTRAINT `tombstones_userId_collection_id_pk` PRIMARY KEY(`userId`,`collection`,`id`)
);
--> statement-breakpoint
CREATE TABLE `subscriptions` (
	`store` enum('app_store','google_play') NOT NULL,
	`originalTransactionId` varchar(2000) character set ascii collate ascii_bin NOT NULL,
	`userId` varchar(36) character set ascii collate ascii_bin NOT NULL,
	`premiumUntil` bigint NOT NULL,
	`checkedAt` bigint NOT NULL,
	CONSTRAINT `subscriptions_store_originalTransactionId_pk` PRIMARY KEY(`store`,`originalTransactionId`)
);
--> statement-breakpoint
CREATE TABLE `venues` (
	`providerId` varchar(64) character set ascii collate ascii_bin NOT NULL,
	`region` varchar(255) NOT NULL,
	`name` text NOT NULL,
	`category` enum('restaurant','cafe','bakery','other') NOT NULL,
	`lat` double NOT NULL,
	`lon` double NOT NULL,
	`latBand` smallint NOT NULL,
	`address` text,
	`phone` text,
	`website` text,
	`openingHours` text,
	`weeklyHours` json,
	`timeZone` text NOT NULL,
	`glutenFreeStatus` enum('only','yes','limited','no','unknown') NOT NULL,
	`glutenFreeCheckedAt` bigint,
	`importedAt` bigint NOT NULL,
	CONSTRAINT `venues_providerId` PRIMARY KEY(`providerId`)
);
--> statement-breakpoint
ALTER TABLE `revision_ranges` ADD CONSTRAINT `revision_ranges_userId_users_id_fk` FOREIGN KEY (`userId`) REFERENCES `users`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `sessions` ADD CONSTRAINT `sessions_userId_users_id_fk` FOREIGN KEY (`userId`) REFERENCES `users`(`id`) ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `ai_operations` ADD CONSTRAINT `ai_operations_userId_users_id_fk` FOREIGN KEY (`userId`) REFERENCES `users`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `usage_counters` ADD CONSTRAINT `usage_counters_userId_users_id_fk` FOREIGN KEY (`userId`) REFERENCES `users`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `photos` ADD CONSTRAINT `photos_userId_users_id_fk` FOREIGN KEY (`userId`) REFERENCES `users`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `product_submissions` ADD CONSTRAINT `product_submissions_submitterId_users_id_fk` FOREIGN KEY (`submitterId`) REFERENCES `users`(`id`) ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `analyses` ADD CONSTRAINT `analyses_userId_users_id_fk` FOREIGN KEY (`userId`) REFERENCES `users`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `analyses` ADD CONSTRAINT `analyses_userId_id_entries_userId_id_fk` FOREIGN KEY (`userId`,`id`) REFERENCES `entries`(`userId`,`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `entries` ADD CONSTRAINT `entries_userId_users_id_fk` FOREIGN KEY (`userId`) REFERENCES `users`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `profiles` ADD CONSTRAINT `profiles_userId_users_id_fk` FOREIGN KEY (`userId`) REFERENCES `users`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `recipes` ADD CONSTRAINT `recipes_userId_users_id_fk` FOREIGN KEY (`userId`) REFERENCES `users`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `saved_venues` ADD CONSTRAINT `saved_venues_userId_users_id_fk` FOREIGN KEY (`userId`) REFERENCES `users`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `scans` ADD CONSTRAINT `scans_userId_users_id_fk` FOREIGN KEY (`userId`) REFERENCES `users`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `shopping_items` ADD CONSTRAINT `shopping_items_userId_users_id_fk` FOREIGN KEY (`userId`) REFERENCES `users`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `tombstones` ADD CONSTRAINT `tombstones_userId_users_id_fk` FOREIGN KEY (`userId`) REFERENCES `users`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `subscriptions` ADD CONSTRAINT `subscriptions_userId_users_id_fk` FOREIGN KEY (`userId`) REFERENCES `users`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX `expiresAt` ON `sessions` (`expiresAt`);--> statement-breakpoint
CREATE INDEX `expiresAt` ON `ai_operations` (`expiresAt`);--> statement-breakpoint
CREATE INDEX `checkedAt` ON `photos` (`checkedAt`);--> statement-breakpoint
CREATE INDEX `revision` ON `analyses` (`userId`,`revision`,`byteCount`);--> statement-breakpoint
CREATE INDEX `revision` ON `entries` (`userId`,`revision`,`byteCount`);--> statement-breakpoint
CREATE INDEX `revision` ON `profiles` (`userId`,`revision`,`byteCount`);--> statement-breakpoint
CREATE INDEX `revision` ON `recipes` (`userId`,`revision`,`byteCount`);--> statement-breakpoint
CREATE INDEX `revision` ON `saved_venues` (`userId`,`revision`,`byteCount`);--> statement-breakpoint
CREATE INDEX `revision` ON `scans` (`userId`,`revision`,`byteCount`);--> statement-breakpoint
CREATE INDEX `revision` ON `shopping_items` (`userId`,`revision`,`byteCount`);--> statement-breakpoint
CREATE INDEX `revision` ON `tombstones` (`userId`,`revision`,`byteCount`);--> statement-breakpoint
CREATE INDEX `userId` ON `subscriptions` (`userId`,`premiumUntil`);--> statement-breakpoint
CREATE INDEX `venues_area` ON `venues` (`latBand`,`lon`,`glutenFreeStatus`);--> statement-breakpoint
CREATE INDEX `venues_region` ON `venues` (`region`);