package domain

import (
	"context"
	"time"
)

const maxClockSkew = 5 * time.Minute

// Clock returns the time at which the work in ctx happens.
type Clock func(ctx context.Context) time.Time

// SystemClock is the Clock of the release server.
func SystemClock(context.Context) time.Time {
	return time.Now()
}

// Now returns the clock's time in UTC with the API's millisecond precision.
func (c Clock) Now(ctx context.Context) time.Time {
	return c(ctx).UTC().Truncate(time.Millisecond)
}

// Arrival relates a push to the server's clock. DeviceTime is nil when the device did not send its time.
type Arrival struct {
	ReceivedAt time.Time
	DeviceTime *time.Time
}

// CorrectInstant shifts an instant of a device whose clock is more than 5 minutes off, and caps it at ReceivedAt.
func (a Arrival) CorrectInstant(instant time.Time) time.Time {
	if a.DeviceTime != nil {
		if skew := a.ReceivedAt.Sub(*a.DeviceTime); skew.Abs() > maxClockSkew {
			instant = instant.Add(skew)
		}
	}
	if instant.After(a.ReceivedAt) {
		return a.ReceivedAt
	}
	return instant.UTC().Truncate(time.Millisecond)
}
