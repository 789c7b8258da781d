package httpapi

import (
	"context"
	"errors"
	"log/slog"
	"net/http"
	"time"

	"github.com/labstack/echo/v5"
)

// logRequests writes one record per request. It leaves out the client's
// address, headers and URL, which could identify a person or a site.
func logRequests(logger *slog.Logger) echo.MiddlewareFunc {
	return func(next echo.HandlerFunc) echo.HandlerFunc {
		return func(c *echo.Context) error {
			startTime := time.Now()
			err := next(c)

			response, status := echo.ResolveResponseStatus(c.Response(), nil)
			// After the header is sent, an error is a failed write, and its text
			// contains the client's address.
			isErrorResponse := err != nil && !response.Committed
			if isErrorResponse {
				status, _ = describeError(err)
			}

			level := slog.LevelInfo
			attributes := []slog.Attr{
				slog.String("method", c.Request().Method),
				slog.String("route", c.Path()),
				slog.Int("status", status),
				slog.Int64("durationMs", time.Since(startTime).Milliseconds()),
			}
			// A client that disconnects cancels the context, which is no server fault.
			if isErrorResponse && status >= http.StatusInternalServerError && !errors.Is(err, context.Canceled) {
				level = slog.LevelError
				attributes = append(attributes, slog.String("error", err.Error()))
			}
			logger.LogAttrs(c.Request().Context(), level, "request", attributes...)
			return err
		}
	}
}

func setDefaultHeaders(next echo.HandlerFunc) echo.HandlerFunc {
	return func(c *echo.Context) error {
		header := c.Response().Header()
		header.Set(echo.HeaderCacheControl, "no-store")
		header.Set(echo.HeaderXContentTypeOptions, "nosniff")
		return next(c)
	}
}

// setContextTimeout limits database queries. It does not limit a download,
// because http.ServeContent does not use the context.
func setContextTimeout(timeout time.Duration) echo.MiddlewareFunc {
	return func(next echo.HandlerFunc) echo.HandlerFunc {
		return func(c *echo.Context) error {
			ctx, cancel := context.WithTimeout(c.Request().Context(), timeout)
			defer cancel()
			c.SetRequest(c.Request().WithContext(ctx))
			return next(c)
		}
	}
}
